import {
  hasRole,
  hasSectionAccess,
  isStaff,
  type AuthenticatedUser,
} from '../../../common/access.js';
import { ConflictError, ForbiddenError, NotFoundError } from '../../../common/errors.js';
import { sectionSchema, type Section } from '../../../common/schemas.js';
import { DOCUMENT_TYPES, FOLLOW_UP_TYPES, REPORT_TYPES } from '../creation/requestCatalog.js';
import type { RequestRow } from './requests.repository.js';
import {
  OPEN_STATUSES,
  requestActionSchema,
  requestStatusSchema,
  type RequestAction,
  type RequestStatus,
} from './requests.schemas.js';

type RequestRole = 'author' | 'activeAuthor' | 'assignee' | 'staff' | 'noteReader';

type RequestParties = Pick<RequestRow, 'userId' | 'assigneeId' | 'section'>;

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
  deliver: { roles: ['staff'], statuses: OPEN_STATUSES },
  set_urgency: { roles: ['staff'], statuses: OPEN_STATUSES },
  add_note: { roles: ['noteReader'], statuses: requestStatusSchema.options },
  mark_duplicate: { roles: ['staff'], statuses: OPEN_STATUSES },
  follow_up: { roles: ['activeAuthor'], statuses: ['done'] },
};

/** Returns the sections in which `user` is an executor, staff or a manager. */
export function getWorkSections(user: AuthenticatedUser): Section[] {
  return sectionSchema.options.filter(
    section => isStaff(user, section) || hasRole(user, section, 'executor'),
  );
}

function getRoles(user: AuthenticatedUser, request: RequestParties): Record<RequestRole, boolean> {
  const author = request.userId === user.id;
  const activeAuthor =
    author && (request.section === 'city' || hasSectionAccess(user, request.section));
  const assignee =
    request.assigneeId === user.id && getWorkSections(user).includes(request.section);
  const staff = isStaff(user, request.section);
  return { author, activeAuthor, assignee, staff, noteReader: (staff || assignee) && !author };
}

export function canReadRequest(user: AuthenticatedUser, request: RequestParties): boolean {
  return Object.values(getRoles(user, request)).includes(true);
}

/** False for the author, also one who is staff or the assignee. */
export function canReadNotes(user: AuthenticatedUser, request: RequestParties): boolean {
  return getRoles(user, request).noteReader;
}

function isPermitted(user: AuthenticatedUser, request: RequestRow, action: RequestAction): boolean {
  const roles = getRoles(user, request);
  return ACTION_RULES[action].roles.some(role => roles[role]);
}

/** The conditions of `action` other than the status. */
function meetsPrecondition(
  { content, pass, isDuplicate }: RequestRow,
  action: RequestAction,
): boolean {
  switch (action) {
    case 'assign':
    case 'start':
    case 'complete':
      return !isDuplicate;
    case 'set_urgency':
      return !isDuplicate && !pass;
    case 'revoke_pass':
      return pass !== null && !pass.isRevoked;
    case 'deliver':
      return DOCUMENT_TYPES.includes(content.type);
    case 'mark_duplicate':
      return REPORT_TYPES.includes(content.type);
    case 'follow_up':
      return content.type in FOLLOW_UP_TYPES;
    default:
      return true;
  }
}

function isApplicable(request: RequestRow, action: RequestAction): boolean {
  return (
    ACTION_RULES[action].statuses.includes(request.status) && meetsPrecondition(request, action)
  );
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
  if (!request || !canReadRequest(user, request)) {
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
