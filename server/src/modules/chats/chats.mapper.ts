import type { ReportedMessageRow } from './messageReports.repository.js';
import type { MessageContentRow, MessageRow } from './messages.repository.js';
import type { Message, MessageContent, ReportedMessage } from './messages.schemas.js';
import type { ThreadSummaryRow } from './threadLists.repository.js';
import { getContactId, isThreadOpen } from './threads.access.js';
import type { Thread } from './threads.schemas.js';
import { toThreadTarget } from './threadTargets.js';

export function toThread(row: ThreadSummaryRow, callerId: string): Thread {
  const isOwner = row.ownerId === callerId;
  const isWithGuest = row.isInInbox && !isOwner && row.contactName === null;
  return {
    id: row.id,
    kind: row.kind,
    section: row.section,
    memberIds: row.memberIds,
    isOwner,
    target: isOwner ? toThreadTarget(row) : undefined,
    listingId: row.listingId ?? undefined,
    title: row.className ?? row.title,
    contactName: row.contactName,
    contactId: getContactId(row, callerId),
    isContactBlocked: row.isContactBlocked,
    guestNumber: isWithGuest ? row.serialNumber : undefined,
    ownerMemberships: isOwner ? [] : row.ownerMemberships,
    lastMessage: row.lastMessage,
    lastMessageAt: row.lastMessageAt?.toISOString() ?? null,
    unreadCount: row.unreadCount,
    canSend: isThreadOpen(row) && !row.isContactBlocked,
    isFormerMentor: row.isFormerMentor,
    mergedThreadIds: row.mergedThreadIds ?? undefined,
  };
}

function toMessageContent(row: MessageContentRow, callerId: string): MessageContent {
  return {
    id: row.id,
    senderId: row.senderId,
    senderName: row.senderName,
    isOwn: row.senderId === callerId,
    text: row.text,
    attachmentUrl: row.photoId && `/threads/${row.threadId}/photos/${row.photoId}`,
    sentAt: row.sentAt.toISOString(),
  };
}

export function toMessage(row: MessageRow, callerId: string, canRemove = false): Message {
  const { threadId, sequenceNumber, clientId, readBy, isRemoved } = row;
  return {
    ...toMessageContent(row, callerId),
    threadId,
    sequenceNumber,
    clientId,
    readBy,
    isRemoved,
    canRemove,
  };
}

export function toReportedMessage(row: ReportedMessageRow, callerId: string): ReportedMessage {
  const { threadKind, threadTitle, reportCount } = row;
  const reportedAt = row.reportedAt.toISOString();
  return { ...toMessageContent(row, callerId), threadKind, threadTitle, reportedAt, reportCount };
}
