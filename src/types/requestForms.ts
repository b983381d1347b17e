import type { LocalFile } from '../platform/types';
import type { Section } from './api';
import type { QueueEntry } from './queue';
import type { CreateRequestBody, RequestContent, RequestType } from './requests';

/** The part of a request that depends on its type. */
export type RequestInput = RequestContent & Pick<CreateRequestBody, 'location'>;

/** A request as the offline queue stores it. The queue adds its client id and photos. */
export type RequestDraft = RequestInput & Pick<CreateRequestBody, 'section' | 'billingAccountId'>;

export type UnsentRequest = QueueEntry<'request'>;

/** The values that every request form has. `billingAccountId` is empty when none is chosen. */
export type CommonRequestValues = { billingAccountId: string; photos: LocalFile[] };

export type RequestFormProps = {
  section: Section;
  type: RequestType;
  commonValues: CommonRequestValues;
  /** The refused request that is being edited. */
  failedRequest: UnsentRequest | undefined;
  onSubmit: (draft: RequestDraft, photos: LocalFile[]) => Promise<void>;
};
