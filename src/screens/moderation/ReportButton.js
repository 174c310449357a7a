import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { REPORT_REASONS } from '../../../domain/reports.js';
import { Button, TextButton } from '../../components/Button.js';
import { Column } from '../../components/Layout.js';
import { ErrorNote } from '../../components/Note.js';
import { OptionRow } from '../../components/Selection.js';
import { Sheet } from '../../components/Sheet.js';
import { useBlockUser, useReport } from '../../queries/moderation.js';
import { colors, tones } from '../../styles/index.js';
import { showToast } from '../../utils/toast.js';
import { useDisclosure } from '../../utils/use-disclosure.js';

/**
 * Opens the report sheet, which also offers to block `author` ({ id, displayName }) when given.
 * `onFinished` runs after either action.
 */
export function ReportButton({ targetType, targetId, author, onFinished, ...buttonProps }) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const [reason, setReason] = useState(null);
  const report = useReport({ targetType, targetId });
  const block = useBlockUser({ userId: author?.id, targetType });

  function finishWithMessage(message) {
    sheet.close();
    showToast('success', message);
    onFinished?.();
  }

  const sendReport = () =>
    report.mutate(reason, { onSuccess: () => finishWithMessage(t('moderation.reported')) });
  const blockAuthor = () =>
    block.mutate(undefined, { onSuccess: () => finishWithMessage(t('moderation.blocked')) });

  return (
    <>
      <TextButton
        icon="flag-outline"
        color={colors.muted}
        label={t('moderation.report')}
        onPress={sheet.open}
        {...buttonProps}
      />
      <Sheet
        disclosure={sheet}
        title={t('moderation.reportTitle')}
        subtitle={t('moderation.reportSubtitle')}
      >
        <Column gap={null}>
          {REPORT_REASONS.map((value) => (
            <OptionRow
              key={value}
              variant="body"
              title={t(`moderation.reasons.${value}`)}
              isChecked={value === reason}
              onPress={() => setReason(value)}
            />
          ))}
        </Column>
        <ErrorNote error={report.error ?? block.error} />
        <Button
          requiresNetwork
          label={t('moderation.sendReport')}
          disabled={!reason}
          isLoading={report.isPending}
          onPress={sendReport}
        />
        {author && (
          <Button
            requiresNetwork
            icon="ban-outline"
            tone={tones.danger}
            label={t('moderation.block', { name: author.displayName })}
            isLoading={block.isPending}
            onPress={blockAuthor}
          />
        )}
      </Sheet>
    </>
  );
}
