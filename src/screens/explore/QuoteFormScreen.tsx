import {
  quoteRequestSchema,
  readFleetSize,
} from '@installbay/domain/quotes/schemas';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, FormScreen, SectionTitle, TextField } from '@/components';
import { useForm } from '@/hooks/useForm';
import type { ScreenProps } from '@/navigation/types';
import { quotesService } from '@/services/quotes.service';

export function QuoteFormScreen({
  navigation,
}: ScreenProps<'QuoteForm'>): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    initialValues: { company: '', contact: '', fleetSize: '', country: '' },
    schema: quoteRequestSchema,
    toInput: values => ({
      ...values,
      fleetSize: readFleetSize(values.fleetSize),
    }),
    endpoint: quotesService.requestQuote,
    toRequest: input => input,
    onSaved: request => navigation.replace('QuoteSent', { request }),
  });

  return (
    <FormScreen
      form={form}
      title={t('explore.quote.title')}
      submit={{ label: t('explore.quote.send'), icon: Send }}
    >
      <SectionTitle title={t('explore.quote.about')} />
      <Card>
        <TextField
          {...form.field('company')}
          label={t('explore.quote.company')}
          keyboard="name"
          autoComplete="organization"
        />
        <TextField
          {...form.field('contact')}
          label={t('explore.quote.contact')}
          hint={t('explore.quote.contactHint')}
          keyboard="email"
        />
        <TextField
          {...form.field('fleetSize')}
          label={t('explore.quote.fleetSize')}
          hint={t('explore.quote.fleetSizeHint')}
          keyboard="digits"
        />
        <TextField
          {...form.field('country')}
          label={t('explore.quote.country')}
          keyboard="name"
          autoComplete="country"
          enterKeyHint="send"
          onSubmitEditing={form.submit}
        />
      </Card>
    </FormScreen>
  );
}
