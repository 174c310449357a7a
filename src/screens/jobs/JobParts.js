import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Summary } from '../../components/Facts.js';
import { Tile } from '../../components/Icon.js';
import { Row } from '../../components/Layout.js';
import { Tag } from '../../components/Tag.js';
import { MutedText } from '../../components/Text.js';
import { useRecordTranslation } from '../../queries/translations.js';
import { colors, radii, tones } from '../../styles/index.js';
import { joinDetails, useFormatters } from '../../utils/format.js';

const MAX_METER_SEGMENTS = 5;
const JOB_TYPE_ICONS = {
  restaurant: 'restaurant',
  cafe: 'cafe',
  convenience_store: 'storefront',
  delivery: 'bicycle',
  other: 'briefcase',
};

export function JobTypeTile({ jobType, ...props }) {
  return <Tile icon={JOB_TYPE_ICONS[jobType]} {...props} />;
}

export function JobStatusTag({ status }) {
  const { t } = useTranslation();
  if (status === 'open') return null;
  return (
    <Tag
      label={t(`jobs.statuses.${status}`)}
      tone={status === 'full' ? tones.slate : tones.neutral}
    />
  );
}

export function JobSummary({ job, trailing = <JobStatusTag status={job.status} /> }) {
  const { formatArea } = useFormatters();
  const { title } = useRecordTranslation('job', job).text;
  return (
    <Summary
      leading={
        <JobTypeTile
          jobType={job.jobType}
          tone={job.status === 'open' ? tones.accent : tones.neutral}
        />
      }
      title={title}
      detail={joinDetails(job.workplace, formatArea(job.area))}
      trailing={trailing}
    />
  );
}

export function SlotMeter({ job: { slots, filledCount, status } }) {
  const { t } = useTranslation();
  const segmentCount = Math.min(slots, MAX_METER_SEGMENTS);
  const filledSegmentCount = Math.floor((filledCount * segmentCount) / slots);
  const filledStyle = { backgroundColor: status === 'open' ? colors.brand : colors.body };

  return (
    <Row>
      <Row gap="xxs">
        {Array.from({ length: segmentCount }, (_, index) => (
          <View key={index} style={[styles.segment, index < filledSegmentCount && filledStyle]} />
        ))}
      </Row>
      <MutedText color={colors.body}>{t('jobs.filled', { filledCount, slots })}</MutedText>
    </Row>
  );
}

const styles = StyleSheet.create({
  segment: { width: 13, height: 6, borderRadius: radii.round, backgroundColor: colors.track },
});
