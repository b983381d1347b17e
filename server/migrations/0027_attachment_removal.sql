-- Up Migration

ALTER TYPE request_event_kind ADD VALUE 'attachment_removed';
