import { companyCode } from '@installbay/domain/company';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import {
  BrandScreen,
  Button,
  Card,
  Column,
  Glyph,
  RECORD_ICONS,
  SaveProblem,
  TextField,
} from '@/components';
import { useForm } from '@/hooks/useForm';
import type { ScreenProps } from '@/navigation/types';
import { TrackingAppPointer } from '@/screens/explore/TrackingAppPointer';
import { UNREACHABLE } from '@/services/failure';
import { sessionService } from '@/services/session.service';
import { useStoreDispatch } from '@/store/hooks';
import { companyChosen } from '@/store/session.slice';
import { Masthead } from './Masthead';

const schema = v.object({ code: companyCode });

export function CompanyCodeScreen({
  navigation,
}: ScreenProps<'CompanyCode'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const form = useForm({
    initialValues: { code: '' },
    schema,
    endpoint: sessionService.findCompany,
    toRequest: ({ code }) => code,
    onSaved: company => dispatch(companyChosen(company)),
  });
  const code = form.field('code');
  // The registry speaks only English, so this refusal is worded here.
  const isUnknown =
    form.failure?.kind === 'refused' && form.failure.status === 404;
  // A registry that is down is, to the person, one that cannot be reached.
  const failure =
    form.failure?.kind === 'serverFault' ? UNREACHABLE : form.failure;

  return (
    <BrandScreen>
      <Masthead line={t('access.tagline')} />
      <Card isRaised>
        <TextField
          {...code}
          error={isUnknown ? t('refusals.unknownCompany') : code.error}
          label={t('access.companyCode')}
          placeholder={t('access.companyCodeHint')}
          keyboard="code"
          before={<Glyph icon={RECORD_ICONS.customer} />}
          enterKeyHint="go"
          onSubmitEditing={form.submit}
        />
        {!isUnknown && <SaveProblem failure={failure} onRetry={form.submit} />}
        <Button
          label={t('access.continue')}
          icon={ArrowRight}
          isBusy={form.isSaving}
          onPress={form.submit}
        />
      </Card>
      <Column grows>
        <Button
          label={t('explore.title')}
          icon={Compass}
          look="glass"
          onPress={() => navigation.navigate('Explore')}
        />
      </Column>
      <TrackingAppPointer />
    </BrandScreen>
  );
}
