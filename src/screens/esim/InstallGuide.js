import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { CopyField } from '../../components/CopyField.js';
import { Tile } from '../../components/Icon.js';
import { Column, Row } from '../../components/Layout.js';
import { Hint } from '../../components/Note.js';
import { QrCode } from '../../components/QrCode.js';
import { QueryPlaceholder } from '../../components/QueryState.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { Heading, MutedText, Paragraph } from '../../components/Text.js';
import { useActivationCode, useConfirmEsimInstalled } from '../../queries/esim.js';
import { getEsimInstallUrl } from '../../services/esim-install.js';
import { tones } from '../../styles/index.js';
import { useUrlOpener } from '../../utils/use-url-opener.js';

const SYSTEM_OPTIONS = [
  { value: 'ios', label: 'iPhone', icon: 'logo-apple' },
  { value: 'android', label: 'Android', icon: 'logo-android' },
];

function ManualSteps() {
  const { t } = useTranslation();
  const [system, setSystem] = useState(Platform.OS === 'android' ? 'android' : 'ios');
  return (
    <Card>
      <Heading>{t('esim.install.manual')}</Heading>
      <SegmentedControl
        label={t('esim.install.manual')}
        options={SYSTEM_OPTIONS}
        value={system}
        onChange={setSystem}
      />
      {t(`esim.install.steps.${system}`, { returnObjects: true }).map((step, index) => (
        <Row key={step} gap="md" align="flex-start">
          <Tile isRound text={index + 1} size={24} />
          <Paragraph>{step}</Paragraph>
        </Row>
      ))}
      <Hint>{t('esim.install.singleUse')}</Hint>
    </Card>
  );
}

export function InstallGuide({ order }) {
  const { t } = useTranslation();
  const codeQuery = useActivationCode(order.id);
  const confirmInstalled = useConfirmEsimInstalled(order.id);
  const openUrl = useUrlOpener(t('esim.install.oneTapFailed'));
  const activationCode = codeQuery.data;
  if (!activationCode) return <QueryPlaceholder query={codeQuery} />;

  const installUrl = getEsimInstallUrl(activationCode);
  return (
    <>
      {installUrl && (
        <Button
          icon="download-outline"
          label={t('esim.install.oneTap')}
          onPress={() => openUrl(installUrl)}
        />
      )}
      <Card>
        <Column align="center">
          <MutedText align="center">{t('esim.install.scanHint')}</MutedText>
          <QrCode value={activationCode} label={t('esim.install.qrCode')} size={190} />
        </Column>
        <CopyField label={t('esim.install.activationCode')} value={activationCode} />
      </Card>
      <ManualSteps />
      {order.state === 'provisioned' && (
        <Button
          requiresNetwork
          tone={tones.accent}
          label={t('esim.install.confirm')}
          isLoading={confirmInstalled.isPending}
          onPress={() => confirmInstalled.mutate()}
        />
      )}
    </>
  );
}
