import { useTranslation } from 'react-i18next';

import { STEPS } from './steps.js';
import { Button } from '../../../components/Button.js';
import { FormError } from '../../../components/form/FormError.js';
import { Row } from '../../../components/Layout.js';
import { Screen } from '../../../components/Screen.js';
import { Stepper } from '../../../components/Stepper.js';
import { MutedText, Text } from '../../../components/Text.js';
import { TitleBand } from '../../../components/TitleBand.js';
import { tones } from '../../../styles/index.js';
import { joinDetails, useFormatters } from '../../../utils/format.js';

/** `action` holds the props of the main button; `error` is shown above it. */
export function StepScreen({ flow, action, error, children }) {
  const { t } = useTranslation();
  const { stepIndex, goToStep } = flow;
  return (
    <Screen
      header={
        <TitleBand title={t(`sim.stepTitles.${STEPS[stepIndex].name}`)}>
          <Stepper
            labels={STEPS.map(({ name }) => t(`sim.steps.${name}`))}
            currentIndex={stepIndex}
          />
        </TitleBand>
      }
      footer={
        <>
          {error}
          <Row>
            {stepIndex > 0 && (
              <Button
                tone={tones.neutral}
                label={t('sim.previousStep')}
                onPress={() => goToStep(stepIndex - 1)}
              />
            )}
            <Button grow {...action} />
          </Row>
        </>
      }
    >
      {children}
    </Screen>
  );
}

export function FormStepScreen({ flow, stepForm, children }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { plan } = flow;
  return (
    <StepScreen
      flow={flow}
      action={{ label: t('common.continue'), onPress: stepForm.submit }}
      error={<FormError control={stepForm.control} />}
    >
      {children}
      <Row wrap justify="space-between">
        <MutedText>{joinDetails(plan.carrierName, plan.name)}</MutedText>
        <Text variant="label">
          {formatMoney(plan.monthlyKrw)} {t('sim.plans.perMonth')}
        </Text>
      </Row>
    </StepScreen>
  );
}
