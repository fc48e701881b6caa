export * from "./Icon";
export * from "./Text";
