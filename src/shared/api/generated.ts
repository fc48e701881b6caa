import { baseApi as api } from './baseApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: (build) => ({
    searchCities: build.query<SearchCitiesApiResponse, SearchCitiesApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/cities`,
        params: {
          query: queryArg.query,
        },
      }),
    }),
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
export type SearchCitiesApiResponse = /** status 200 OK */ CityList;
export type SearchCitiesApiArg = {
  query: string;
};
export type GetServerConfigApiResponse = /** status 200 OK */ ServerConfig;
export type GetServerConfigApiArg = void;
export type GetHealthApiResponse = /** status 200 OK */ Health;
export type GetHealthApiArg = void;
export type CityResult = {
  id: number;
  name: string;
  regionName: string | null;
  countryName: string;
  lat: number;
  lng: number;
  timeZone: string;
};
export type CityList = {
  items: CityResult[];
  nextCursor: string | null;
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
export type Health = {
  status: 'ok';
};
export const {
  useSearchCitiesQuery,
  useLazySearchCitiesQuery,
  useGetServerConfigQuery,
  useLazyGetServerConfigQuery,
  useGetHealthQuery,
  useLazyGetHealthQuery,
} = injectedRtkApi;
