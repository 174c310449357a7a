import { useTranslation } from 'react-i18next';

import { TextButton } from '../../../components/Button.js';
import { Summary } from '../../../components/Facts.js';
import { CheckboxField } from '../../../components/form/ChoiceFields.js';
import { Column, Row } from '../../../components/Layout.js';
import { Sheet } from '../../../components/Sheet.js';
import { useDisclosure } from '../../../utils/use-disclosure.js';

/** Korean law requires a separate consent for ID numbers, with these four disclosures. */
export function ConsentField({ control, onChange }) {
  const { t } = useTranslation();
  const detailsSheet = useDisclosure();
  return (
    <Row align="flex-start">
      <Column grow>
        <CheckboxField
          control={control}
          name="consent"
          onChange={onChange}
          label={t('sim.identity.consent')}
        />
      </Column>
      <TextButton label={t('common.details')} onPress={detailsSheet.open} />
      <Sheet disclosure={detailsSheet} title={t('legal.consent.title')}>
        {t('legal.consent.sections', { returnObjects: true }).map(({ title, body }) => (
          <Summary key={title} title={title} detail={body} />
        ))}
      </Sheet>
    </Row>
  );
}
