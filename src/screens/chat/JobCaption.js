import { MutedText } from '../../components/Text.js';
import { useRecordTranslation } from '../../queries/translations.js';
import { joinDetails } from '../../utils/format.js';

export function JobCaption({ job }) {
  const { title } = useRecordTranslation('job', job).text;
  return <MutedText numberOfLines={1}>{joinDetails(title, job.workplace)}</MutedText>;
}
