import { useQuery } from '@tanstack/react-query';

import { getData, type Schemas } from '@/services/api/client';

import { fetchAllPages } from './usePagedQuery';
import { useApi } from './useRuntime';

export type Member = Schemas['MemberOut'];
export type Invite = Schemas['InviteOut'];
export type ReceivedInvite = Schemas['ReceivedInviteOut'];

const PAGE_SIZE = 200;

/** The company's current members, by name. */
export function useTeamMembers({ enabled = true } = {}) {
  const api = useApi();
  return useQuery({
    queryKey: ['team', 'members'],
    enabled,
    queryFn: () =>
      fetchAllPages((cursor) =>
        getData(api.GET('/users', { params: { query: { cursor, limit: PAGE_SIZE } } })),
      ),
  });
}

/** The member invites that are not answered yet, expired ones included. */
export function usePendingInvites() {
  const api = useApi();
  return useQuery({
    queryKey: ['team', 'invites'],
    queryFn: () =>
      fetchAllPages((cursor) =>
        getData(api.GET('/invites', { params: { query: { cursor, limit: PAGE_SIZE } } })),
      ),
  });
}

/** The contractors' invites that a dispatcher can accept. */
export function useReceivedInvites() {
  const api = useApi();
  return useQuery({
    queryKey: ['team', 'receivedInvites'],
    queryFn: async () => (await getData(api.GET('/invites/received'))).items,
  });
}

export function useInvitePreview(inviteCode: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['team', 'invitePreview', inviteCode],
    queryFn: () => getData(api.POST('/invites/preview', { body: { inviteCode } })),
  });
}
