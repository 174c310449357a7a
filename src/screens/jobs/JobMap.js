import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card.js';
import { Summary } from '../../components/Facts.js';
import { Icon } from '../../components/Icon.js';
import { WebPage } from '../../components/WebPage.js';
import { useIsOnline } from '../../contexts/network.js';
import { useServices } from '../../contexts/services.js';
import { colors, radii, spacing } from '../../styles/index.js';
import { joinDetails, useFormatters } from '../../utils/format.js';

export function JobMap({ job }) {
  const { t, i18n } = useTranslation();
  const { apiUrl } = useServices();
  const isOnline = useIsOnline();
  const area = useFormatters().formatFullArea(job.area);
  const { lat, lng, isLocationApproximate } = job;
  const query = new URLSearchParams({
    lat,
    lng,
    approximate: isLocationApproximate,
    language: i18n.language,
  });

  return (
    <Card>
      {isOnline && (
        <WebPage
          url={`${apiUrl}/map?${query}`}
          label={t('jobs.map', { area })}
          style={styles.map}
        />
      )}
      <Summary
        variant="label"
        leading={<Icon name="location" color={colors.brand} />}
        title={job.address ?? area}
        detail={joinDetails(
          job.address && area,
          isLocationApproximate && t('jobs.approximateLocation'),
        )}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  map: {
    height: 150,
    marginTop: -spacing.lg,
    marginHorizontal: -spacing.lg,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.fill,
  },
});
