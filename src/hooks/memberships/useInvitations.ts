import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../platform/PlatformContext';
import {
  createInvitation,
  getInvitation,
  getInvitationOptions,
  listInvitations,
  sendInvitation,
  withdrawInvitation,
} from '../../services/memberships/invitationService';
import type { RequestBody, Section } from '../../types/api';
import type {
  Invitation,
  InvitationFields,
  InvitationFilter,
  InvitationOptions,
} from '../../types/memberships';
import { describeRole, getScopeName } from '../../utils/memberships/members';
import { joinDetails } from '../../utils/text';
import { showErrorToast } from '../../utils/toasts';
import { useCalendar } from '../common/useCalendar';
import { useCreateMutation } from '../common/useCreateMutation';
import { usePagedQuery, type PagedQuery } from '../common/usePagedQuery';
import { useSaveMutation } from '../common/useWriteMutations';
import { INVITATIONS_TOPIC, MEMBERSHIP_RELATED_TOPICS } from './useRefreshMemberships';

// Invitations hold their codes, so they stay out of the unencrypted offline cache.

export function useInvitations(filter: InvitationFilter): PagedQuery<Invitation> {
  return usePagedQuery({
    queryKey: [INVITATIONS_TOPIC, 'list', filter],
    fetchPage: cursor => listInvitations({ ...filter, cursor }),
    isPersisted: false,
  });
}

export function useInvitation(invitationId: string): UseQueryResult<Invitation> {
  return useQuery({
    queryKey: [INVITATIONS_TOPIC, 'detail', invitationId],
    queryFn: () => getInvitation(invitationId),
    meta: { isPersisted: false },
  });
}

export function useInvitationOptions(section: Section): UseQueryResult<InvitationOptions> {
  return useQuery({
    queryKey: [INVITATIONS_TOPIC, 'options', section],
    queryFn: () => getInvitationOptions(section),
  });
}

export function useCreateInvitation(): UseMutationResult<Invitation, Error, InvitationFields> {
  return useCreateMutation<Invitation, InvitationFields>(
    MEMBERSHIP_RELATED_TOPICS,
    createInvitation,
    {
      describeSaved: invitation => ({
        summary: joinDetails(describeRole(invitation), invitation.email),
        path: `invitations/${invitation.id}`,
      }),
    },
  );
}

export function useSendInvitation(
  invitationId: string,
): UseMutationResult<void, Error, RequestBody<'sendInvitation'>> {
  return useSaveMutation(MEMBERSHIP_RELATED_TOPICS, body => sendInvitation(invitationId, body));
}

export function useWithdrawInvitation(invitationId: string): UseMutationResult<void, Error, void> {
  return useSaveMutation(MEMBERSHIP_RELATED_TOPICS, () => withdrawInvitation(invitationId));
}

export function useShareInvitation(): UseMutationResult<void, Error, Invitation> {
  const { t } = useTranslation();
  const { textSharing } = usePlatform();
  const calendar = useCalendar();
  return useMutation({
    mutationFn: invitation =>
      textSharing.shareText(
        t('invitations.shareText', {
          code: invitation.code,
          name: getScopeName(invitation),
          date: calendar.formatDate(invitation.expiresAt),
        }),
      ),
    onError: error => showErrorToast(error),
  });
}
