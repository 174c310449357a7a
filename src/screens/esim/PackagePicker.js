import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PackageSummary } from './PackageSummary.js';
import { calculatePricePerGb } from '../../../domain/esim.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Summary } from '../../components/Facts.js';
import { Column } from '../../components/Layout.js';
import { Hint, Note } from '../../components/Note.js';
import { PaymentSheet, playSuccessHaptic } from '../../components/Payment.js';
import { QueryPlaceholder } from '../../components/QueryState.js';
import { RadioMark } from '../../components/Selection.js';
import { MutedText, Text } from '../../components/Text.js';
import { useBuyEsim, useEsimPackages } from '../../queries/esim.js';
import { colors, spacing } from '../../styles/index.js';
import { useFormatters } from '../../utils/format.js';
import { useDisclosure } from '../../utils/use-disclosure.js';

function PackageCard({ esimPackage, isSelected, onPress }) {
  const { t } = useTranslation();
  const { formatMoney, formatGigabytes } = useFormatters();
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      isSelected={isSelected}
      onPress={onPress}
      style={styles.card}
    >
      <Summary
        variant="heading"
        leading={<RadioMark isChecked={isSelected} />}
        title={formatGigabytes(esimPackage.dataGb)}
        detail={t('esim.days', { count: esimPackage.days })}
        trailing={
          <Column gap={null} align="flex-end">
            <Text variant="heading" color={isSelected ? colors.accent : colors.ink}>
              {formatMoney(esimPackage.priceKrw)}
            </Text>
            <MutedText>
              {t('esim.perGb', { amount: formatMoney(calculatePricePerGb(esimPackage)) })}
            </MutedText>
          </Column>
        }
      />
    </Card>
  );
}

function BuyButton({ esimPackage }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { formatMoney } = useFormatters();
  const paymentSheet = useDisclosure();
  const purchase = useBuyEsim();
  const { id: packageId, priceKrw } = esimPackage;

  function showOrder(order) {
    if (order.state === 'provisioned') playSuccessHaptic();
    paymentSheet.close();
    navigate('EsimOrder', { orderId: order.id });
  }

  return (
    <>
      <Button
        requiresNetwork
        label={t('esim.buy', { amount: formatMoney(priceKrw) })}
        onPress={paymentSheet.open}
      />
      <PaymentSheet
        disclosure={paymentSheet}
        amountKrw={priceKrw}
        refundNote={t('esim.refundNote')}
        mutation={purchase}
        onPay={() =>
          purchase.mutate({ packageId, expectedPriceKrw: priceKrw }, { onSuccess: showOrder })
        }
      >
        <PackageSummary item={esimPackage} />
        <Note icon="phone-portrait-outline">{t('esim.compatibility')}</Note>
      </PaymentSheet>
    </>
  );
}

export function PackagePicker({ countryCode, canBuy }) {
  const { t } = useTranslation();
  const query = useEsimPackages(countryCode);
  const [selectedId, setSelectedId] = useState(null);
  if (!query.data) return <QueryPlaceholder query={query} />;

  const selectedPackage = query.data.find(({ id }) => id === selectedId) ?? query.data[0];
  return (
    <>
      {query.data.map((esimPackage) => (
        <PackageCard
          key={esimPackage.id}
          esimPackage={esimPackage}
          isSelected={esimPackage === selectedPackage}
          onPress={() => setSelectedId(esimPackage.id)}
        />
      ))}
      {selectedPackage && canBuy && <BuyButton esimPackage={selectedPackage} />}
      <Hint icon="time-outline">{t('esim.validity')}</Hint>
    </>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: spacing.sm } });
