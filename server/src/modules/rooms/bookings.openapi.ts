import type { RouteConfig } from '@asteasolutions/zod-to-openapi';
import { describeCreationResponse } from '../../common/creation.js';
import { describeJsonBody, describeJsonResponse } from '../../common/openapi.js';
import { createPageSchema } from '../../common/pagination.js';
import { idParamsSchema } from '../../common/schemas.js';
import {
  bookingSchema,
  createBookingBodySchema,
  listBookingsQuerySchema,
  listRoomBookingsQuerySchema,
} from './bookings.schemas.js';

const bookingResponse = describeJsonResponse('The booking', bookingSchema);
const bookingPageSchema = createPageSchema(bookingSchema);

export const bookingOperations: RouteConfig[] = [
  {
    operationId: 'listBookings',
    method: 'get',
    path: '/bookings',
    request: { query: listBookingsQuerySchema },
    responses: { 200: describeJsonResponse("The caller's own bookings", bookingPageSchema) },
  },
  {
    operationId: 'createBooking',
    method: 'post',
    path: '/bookings',
    request: { body: describeJsonBody(createBookingBodySchema) },
    responses: { 201: describeCreationResponse('The booking', bookingSchema) },
  },
  {
    operationId: 'getBooking',
    method: 'get',
    path: '/bookings/{id}',
    request: { params: idParamsSchema },
    responses: { 200: bookingResponse },
  },
  {
    operationId: 'cancelBooking',
    description: 'A repeated call changes nothing',
    method: 'post',
    path: '/bookings/{id}/cancel',
    request: { params: idParamsSchema },
    responses: { 200: bookingResponse },
  },
  {
    operationId: 'listRoomBookings',
    method: 'get',
    path: '/rooms/{id}/bookings',
    request: { params: idParamsSchema, query: listRoomBookingsQuerySchema },
    responses: {
      200: describeJsonResponse('The active bookings of the day, for staff', bookingPageSchema),
    },
  },
];
