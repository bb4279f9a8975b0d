import { reasonSchema } from '@installbay/domain/fields';
import {
  bookingSchema,
  completionSchema,
  jobEditSchema,
  jobFilterSchema,
  technicianFilterSchema,
} from '@installbay/domain/jobs/schemas';
import { JOB_PERMISSIONS } from '@installbay/domain/permissions';
import { noInput, route, type Route } from '../http/route';
import { bookJob } from './bookJob';
import { cancelJob } from './cancelJob';
import { completeJob } from './completeJob';
import { editJob } from './editJob';
import { getJobDetail } from './getJobDetail';
import { listJobsAhead } from './listJobsAhead';
import { listJobs } from './queries';
import { listTechnicians } from './technicians';
import { undoJob } from './undoJob';

export const jobRoutes: Route[] = [
  route({
    method: 'GET',
    path: '/jobs',
    allow: JOB_PERMISSIONS,
    input: jobFilterSchema,
    handle: (context, { input }) => listJobs(context, input),
  }),
  route({
    method: 'GET',
    path: '/jobs/ahead',
    allow: ['jobs.work'],
    input: noInput,
    handle: listJobsAhead,
  }),
  route({
    method: 'GET',
    path: '/jobs/:id',
    allow: JOB_PERMISSIONS,
    input: noInput,
    handle: (context, { id }) => getJobDetail(context, id),
  }),
  route({
    method: 'POST',
    path: '/jobs',
    status: 201,
    allow: JOB_PERMISSIONS,
    input: bookingSchema,
    handle: (context, { input }) => bookJob(context, input),
  }),
  route({
    method: 'PUT',
    path: '/jobs/:id',
    allow: JOB_PERMISSIONS,
    input: jobEditSchema,
    handle: (context, { id, input }) => editJob(context, id, input),
  }),
  route({
    method: 'POST',
    path: '/jobs/:id/complete',
    allow: JOB_PERMISSIONS,
    input: completionSchema,
    handle: (context, { id, input }) => completeJob(context, id, input),
  }),
  route({
    method: 'POST',
    path: '/jobs/:id/cancel',
    allow: JOB_PERMISSIONS,
    input: reasonSchema,
    handle: (context, { id, input }) => cancelJob(context, id, input.reason),
  }),
  route({
    method: 'POST',
    path: '/jobs/:id/undo',
    allow: ['staff.admin'],
    input: reasonSchema,
    handle: (context, { id, input }) => undoJob(context, id, input.reason),
  }),
  route({
    method: 'GET',
    path: '/technicians',
    allow: ['jobs.assign'],
    input: technicianFilterSchema,
    handle: (context, { input }) => listTechnicians(context, input),
  }),
];
