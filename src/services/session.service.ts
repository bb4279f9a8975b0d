import type { Company } from '@installbay/domain/company';
import type {
  PasswordChange,
  SignInInput,
} from '@installbay/domain/staff/schemas';
import type { Me, SignedIn } from '@installbay/domain/staff/types';
import { api, write } from './api';

export const sessionService = api.injectEndpoints({
  endpoints: build => ({
    // A form's submission rather than a read: it is never saved or refreshed.
    findCompany: build.mutation<Company, { input: string }>({
      query: ({ input: code }) => ({
        server: 'registry',
        url: `/companies/${encodeURIComponent(code)}`,
      }),
    }),
    signIn: write<SignedIn, SignInInput>(build, data => ({
      method: 'POST',
      url: '/auth/login',
      data,
    })),
    changePassword: write<Me, PasswordChange>(build, data => ({
      method: 'POST',
      url: '/auth/password',
      data,
    })),
    getMe: build.query<Me, void>({
      query: () => ({ url: '/auth/me' }),
      providesTags: ['Me'],
    }),
  }),
}).endpoints;
