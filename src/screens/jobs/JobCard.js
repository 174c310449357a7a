import { useTranslation } from 'react-i18next';

import { JobSummary, SlotMeter } from './JobParts.js';
import { Card } from '../../components/Card.js';
import { Price } from '../../components/Facts.js';
import { Divider, Row } from '../../components/Layout.js';
import { Tag } from '../../components/Tag.js';
import { useRecordTranslation } from '../../queries/translations.js';

export function JobCard({ job, onPress }) {
  const { t } = useTranslation();
  const { schedule } = useRecordTranslation('job', job).text;
  return (
    <Card onPress={onPress}>
      <JobSummary job={job} />
      <Row wrap gap="xs">
        <Tag label={t(`jobs.types.${job.jobType}`)} />
        <Tag label={schedule} />
      </Row>
      <Divider />
      <Row wrap justify="space-between">
        <Price amountKrw={job.hourlyPayKrw} unit={t('jobs.perHour')} />
        <SlotMeter job={job} />
      </Row>
    </Card>
  );
}
