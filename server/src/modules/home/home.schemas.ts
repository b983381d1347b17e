import * as z from 'zod';
import { invoiceTotalsSchema } from '../billing/invoices/invoices.schemas.js';
import { unreadMessagesSchema } from '../chats/threads.schemas.js';
import { newsItemSchema } from '../news/news.schemas.js';
import {
  categoryUnreadCountSchema,
  unreadCountSchema,
} from '../notifications/notifications.schemas.js';
import { openOfferSchema } from '../offers/offers.schemas.js';
import { userSchema } from '../users/users.schemas.js';

export const homeSchema = z
  .object({
    user: userSchema,
    invoiceTotals: invoiceTotalsSchema,
    unreadCounts: z.array(unreadCountSchema).meta({ description: 'Unread notifications' }),
    unreadMessages: unreadMessagesSchema,
    tileCounts: z.array(unreadCountSchema).meta({ description: 'The sums of categoryCounts' }),
    categoryCounts: z.array(categoryUnreadCountSchema).meta({
      description:
        "Unread messages in the caller's own threads, and unread notifications of the other categories except memberships",
    }),
    latestNews: z.array(newsItemSchema),
    openOffers: z.array(openOfferSchema).optional().meta({
      description:
        'One for each open offer and student of the caller, the earliest deadline first. Absent when there is none',
    }),
  })
  .meta({ id: 'Home' });
export type Home = z.infer<typeof homeSchema>;
