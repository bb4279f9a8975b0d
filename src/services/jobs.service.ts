import type { ReasonInput } from '@installbay/domain/fields';
import type {
  Booking,
  Completion,
  JobEdit,
  JobFilter,
  TechnicianFilter,
} from '@installbay/domain/jobs/schemas';
import type {
  JobDetail,
  JobPage,
  Technician,
} from '@installbay/domain/jobs/types';
import type { Page } from '@installbay/domain/paging';
import { api, list, read, write } from './api';

export const jobsService = api.injectEndpoints({
  endpoints: build => ({
    listJobs: list<JobPage, JobFilter>(build, params => ({
      url: '/jobs',
      params,
    })),
    getJob: read<JobDetail, string>(build, id => ({ url: `/jobs/${id}` })),
    listTechnicians: list<Page<Technician>, TechnicianFilter>(
      build,
      params => ({ url: '/technicians', params }),
    ),
    bookJob: write<JobDetail, Booking>(build, data => ({
      method: 'POST',
      url: '/jobs',
      data,
    })),
    editJob: write<JobDetail, JobEdit & { id: string }>(
      build,
      ({ id, ...data }) => ({ method: 'PUT', url: `/jobs/${id}`, data }),
    ),
    completeJob: write<JobDetail, Completion & { id: string }>(
      build,
      ({ id, ...data }) => ({
        method: 'POST',
        url: `/jobs/${id}/complete`,
        data,
      }),
    ),
    undoJob: write<JobDetail, ReasonInput & { id: string }>(
      build,
      ({ id, ...data }) => ({ method: 'POST', url: `/jobs/${id}/undo`, data }),
    ),
    cancelJob: write<JobDetail, ReasonInput & { id: string }>(
      build,
      ({ id, ...data }) => ({
        method: 'POST',
        url: `/jobs/${id}/cancel`,
        data,
      }),
    ),
  }),
}).endpoints;
