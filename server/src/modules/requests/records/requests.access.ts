import { hasRole, isStaff, type AuthenticatedUser } from '../../../common/access.js';
import { ConflictError, ForbiddenError, NotFoundError } from '../../../common/errors.js';
import { sectionSchema, type Section } from '../../../common/schemas.js';
import type { RequestRow } from './requests.repository.js';
import {
  OPEN_STATUSES,
  requestActionSchema,
  requestStatusSchema,
  type RequestAction,
  type RequestStatus,
} from './requests.schemas.js';

type RequestRole = 'author' | 'assignee' | 'staff';

const ACTION_RULES: Record<RequestAction, { roles: RequestRole[]; statuses: RequestStatus[] }> = {
  accept: { roles: ['staff'], statuses: ['new'] },
  start: { roles: ['staff', 'assignee'], statuses: ['accepted'] },
  complete: { roles: ['staff', 'assignee'], statuses: ['in_progress'] },
  reject: { roles: ['staff'], statuses: ['new', 'accepted'] },
  cancel: { roles: ['author'], statuses: ['new'] },
  assign: { roles: ['staff'], statuses: OPEN_STATUSES },
  comment: { roles: ['author', 'assignee', 'staff'], statuses: requestStatusSchema.options },
  attach: { roles: ['staff'], statuses: [...OPEN_STATUSES, 'done'] },
  revoke_pass: { roles: ['staff'], statuses: ['accepted', 'in_progress', 'done'] },
  share_position: { roles: ['assignee'], statuses: ['in_progress'] },
};

/** Returns the sections in which `user` is an executor, staff or a manager. */
export function getWorkSections(user: AuthenticatedUser): Section[] {
  return sectionSchema.options.filter(
    section => isStaff(user, section) || hasRole(user, section, 'executor'),
  );
}

function getRoles(user: AuthenticatedUser, request: RequestRow): Record<RequestRole, boolean> {
  return {
    author: request.userId === user.id,
    assignee: request.assigneeId === user.id && getWorkSections(user).includes(request.section),
    staff: isStaff(user, request.section),
  };
}

function isPermitted(user: AuthenticatedUser, request: RequestRow, action: RequestAction): boolean {
  const roles = getRoles(user, request);
  return ACTION_RULES[action].roles.some(role => roles[role]);
}

function isApplicable({ status, pass }: RequestRow, action: RequestAction): boolean {
  if (action === 'revoke_pass' && (!pass || pass.isRevoked)) {
    return false;
  }
  return ACTION_RULES[action].statuses.includes(status);
}

export function listAllowedActions(user: AuthenticatedUser, request: RequestRow): RequestAction[] {
  return requestActionSchema.options.filter(
    action => isPermitted(user, request, action) && isApplicable(request, action),
  );
}

export function assertRequestVisible(
  user: AuthenticatedUser,
  requestId: string,
  request: RequestRow | undefined,
): asserts request is RequestRow {
  if (!request || !Object.values(getRoles(user, request)).includes(true)) {
    throw new NotFoundError('Request', requestId);
  }
}

export function assertActionAllowed(
  user: AuthenticatedUser,
  request: RequestRow,
  action: RequestAction,
): void {
  if (!isPermitted(user, request, action)) {
    throw new ForbiddenError(`User ${user.id} cannot apply "${action}" to request ${request.id}`);
  }
  if (!isApplicable(request, action)) {
    throw new ConflictError(
      'request_changed',
      `Action "${action}" does not apply to request ${request.id} with status "${request.status}"`,
    );
  }
}
