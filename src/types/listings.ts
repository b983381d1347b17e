import type { EditableFields, QueryParams, RequestBody, Schemas } from './api';

export type Listing = Schemas['ExpertListing'];
export type ListingContact = Schemas['ListingContact'];
export type ListingFields = Schemas['ListingFields'];
export type ListingStatus = Schemas['ListingStatus'];
export type ListingTotals = Schemas['ListingTotals'];

export type ListingFilter = QueryParams<'listListings'>;
export type OwnListingFilter = QueryParams<'listOwnListings'>;
export type ListingContent = EditableFields<'updateListing'>;
export type ListingDraft = RequestBody<'createListing'>;

export type ReportedListing = Schemas['ReportedListing'];
export type ListingReportReason = Schemas['ListingReportReason'];
export type ListingReviewStatus = Schemas['ListingReviewStatus'];
/** A manager's decision in the expert's favour. */
export type ListingApproval = 'dismiss' | 'reinstate';
