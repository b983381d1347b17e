import type { QueryParams, RequestBody, Schemas } from './api';
import type { LocalFile } from './files';

export type Assignee = Schemas['Assignee'];
export type CleaningDay = Schemas['CleaningDay'];
export type CleaningSlot = Schemas['CleaningSlot'];
export type PassVerification = Schemas['PassVerification'];
export type RequestAction = Schemas['RequestAction'];
/** A request's type, with the fields of that type. */
export type RequestContent = Schemas['RequestContent'];
export type RequestDetail = Schemas['RequestDetail'];
export type RequestEvent = Schemas['RequestEvent'];
export type RequestLink = Schemas['RequestLink'];
export type RequestQueueTotals = Schemas['RequestQueueTotals'];
export type RequestStatistics = Schemas['RequestStatistics'];
export type RequestStatus = Schemas['RequestStatus'];
export type RequestTarget = Schemas['RequestTarget'];
export type RequestType = Schemas['RequestType'];
/** The API's "Request", renamed because the Fetch API has a global type of that name. */
export type ServiceRequest = Schemas['Request'];

export type Attachment = { name: string; url: string; createdAt: string };

export type Pass = NonNullable<ServiceRequest['pass']>;

/** A pass with its host, as a guard sees it. */
export type GatePass = NonNullable<PassVerification['pass']>;

/** The status changes that need no input. */
export type RequestTransition = Extract<RequestAction, 'accept' | 'start' | 'complete' | 'cancel'>;

export type CreateRequestBody = RequestBody<'createRequest'>;
export type GateFilter = QueryParams<'listExpectedPasses'> & { search?: string };
export type JobFilter = QueryParams<'listJobs'>;
export type RequestFilter = QueryParams<'listRequests'>;
export type RequestQueueFilter = QueryParams<'listRequestQueue'>;
export type RequestQueueScope = QueryParams<'getRequestQueueTotals'>;

/** The part of a request that depends on its type. */
export type RequestInput = RequestContent & Pick<CreateRequestBody, 'location' | 'followUpOfId'>;

/** A request as the offline queue stores it. The queue adds its client id and photos. */
export type RequestDraft = RequestInput & Pick<CreateRequestBody, 'section' | 'billingAccountId'>;

/** The values that every request form has. `billingAccountId` is empty when none is chosen. */
export type CommonRequestValues = { billingAccountId: string; photos: LocalFile[] };
