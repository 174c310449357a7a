import { useTranslation } from 'react-i18next';

import { Row } from '../../components/Layout.js';
import { Tag } from '../../components/Tag.js';
import { Text } from '../../components/Text.js';
import { colors, tones } from '../../styles/index.js';
import { useFormatters } from '../../utils/format.js';

export function PostPrice({ post: { priceKrw, isSold }, variant }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  if (priceKrw === null && !isSold) return null;
  return (
    <Row>
      {priceKrw !== null && (
        <Text variant={variant} color={isSold ? colors.muted : colors.accent}>
          {priceKrw === 0 ? t('community.free') : formatMoney(priceKrw)}
        </Text>
      )}
      {isSold && <Tag tone={tones.slate} label={t('community.sold')} />}
    </Row>
  );
}
