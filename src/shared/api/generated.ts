import { baseApi as api } from './baseApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: (build) => ({
    getServerConfig: build.query<GetServerConfigApiResponse, GetServerConfigApiArg>({
      query: () => ({ url: `/api/v1/config` }),
    }),
    getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
      query: () => ({ url: `/health` }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as api };
export type GetServerConfigApiResponse = /** status 200 OK */ ServerConfig;
export type GetServerConfigApiArg = void;
export type GetHealthApiResponse = /** status 200 OK */ Health;
export type GetHealthApiArg = void;
export type ServerConfig = {
  isGoogleSignInEnabled: boolean;
  isMailEnabled: boolean;
  isPaymentsEnabled: boolean;
  isPhotosEnabled: boolean;
  isPushEnabled: boolean;
  contactEmail: string | null;
  termsUrl: string | null;
  privacyUrl: string | null;
};
export type FieldError = {
  code: string;
  message: string;
  params: {
    [key: string]: string | number | number | boolean | null;
  };
};
export type ErrorResponse = {
  code: string;
  message: string;
  params: {
    [key: string]: string | number | number | boolean | null;
  };
  fieldErrors: {
    [key: string]: FieldError;
  };
};
export type Health = {
  status: 'ok';
};
export const {
  useGetServerConfigQuery,
  useLazyGetServerConfigQuery,
  useGetHealthQuery,
  useLazyGetHealthQuery,
} = injectedRtkApi;
