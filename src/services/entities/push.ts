import { api } from '../core/api';
import { toApiError } from '../core/apiError';
import type { ServiceContext } from '../core/baseQuery';
import type { PermissionStatus } from '../device/types';

const pushApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** Reads the device, not the server. As a query, one result serves every screen. */
    getPushPermission: build.query<PermissionStatus, void>({
      queryFn: async (_argument, { extra }) => ({
        data: await (extra as ServiceContext).device.push.getPermission(),
      }),
    }),
    registerDevice: build.mutation<null, void>({
      async queryFn(_argument, { extra }, _options, sendRequest) {
        try {
          const token = await (extra as ServiceContext).device.push.getToken();
          const { error } = await sendRequest({ url: '/devices', method: 'POST', body: { token } });
          return error ? { error } : { data: null };
        } catch (error) {
          return { error: toApiError(error) };
        }
      },
    }),
  }),
});

export const { useGetPushPermissionQuery, useRegisterDeviceMutation } = pushApi;
