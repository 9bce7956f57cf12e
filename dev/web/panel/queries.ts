import { queryOptions } from '@tanstack/react-query';
import { createDevApi } from '../../client/devApi';
import { API_URL } from '../apiUrl';

export const devApi = createDevApi(API_URL);

export const accountsQuery = queryOptions({
  queryKey: ['accounts'],
  queryFn: devApi.listAccounts,
});

export const clockQuery = queryOptions({
  queryKey: ['clock'],
  queryFn: devApi.getTime,
});

export const messagesQuery = queryOptions({
  queryKey: ['messages'],
  queryFn: () => devApi.listMessages(),
});

export const gatewayQuery = queryOptions({
  queryKey: ['gateway'],
  queryFn: devApi.getGatewaySettings,
});
