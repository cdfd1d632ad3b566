import { LIMITS } from '@porchlight/common/limits';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import Chip from '../../components/forms/Chip.js';
import FieldFrame from '../../components/forms/FieldFrame.js';
import TextField from '../../components/forms/TextField.js';
import IconButton from '../../components/IconButton.js';
import { useServices } from '../../hooks/useRuntime.js';
import { SPACING } from '../../theme/index.js';
import IconField from '../chores/IconField.js';

function StepOptions({ step, steps, onChangeStep, onChangeSteps }) {
  const { t } = useTranslation();
  const index = steps.indexOf(step);
  const otherSteps = steps.filter((otherStep) => otherStep !== step);
  const moveStep = (newIndex) => onChangeSteps([...otherSteps.slice(0, newIndex), step, ...otherSteps.slice(newIndex)]);
  return (
    <Card style={styles.options}>
      <IconField isLabelHidden value={step.iconName} onChange={(iconName) => onChangeStep({ iconName })} />
      <View style={styles.chips}>
        <Chip
          iconName="arrow-up"
          label={t('routines.moveUp')}
          isDisabled={index === 0}
          onPress={() => moveStep(index - 1)}
        />
        <Chip
          iconName="arrow-down"
          label={t('routines.moveDown')}
          isDisabled={index === steps.length - 1}
          onPress={() => moveStep(index + 1)}
        />
        <Chip iconName="trash-outline" label={t('routines.removeStep')} onPress={() => onChangeSteps(otherSteps)} />
      </View>
    </Card>
  );
}

export default function RoutineStepsField({ form }) {
  const { t } = useTranslation();
  const { createId } = useServices();
  const { field, fieldState } = useController({ control: form.control, name: 'steps' });
  const { value: steps, onChange } = field;
  const [expandedStepId, setExpandedStepId] = useState(null);
  const isFull = steps.length >= LIMITS.stepsPerRoutine;

  const updateStep = (stepId, fields) =>
    onChange(steps.map((step) => (step.id === stepId ? { ...step, ...fields } : step)));

  return (
    <FieldFrame
      label={t('routines.steps')}
      hint={isFull && t('validation.routineStepCount', { limit: LIMITS.stepsPerRoutine })}
      errorMessage={fieldState.error?.message}
    >
      {steps.map((step, index) => (
        <View key={step.id} style={styles.step}>
          <TextField
            label={t('routines.stepNumber', { number: index + 1 })}
            isLabelHidden
            iconName={step.iconName}
            value={step.text}
            autoFocus={step.text === ''}
            onChange={(text) => updateStep(step.id, { text })}
            errorMessage={fieldState.error?.[index]?.text?.message}
            trailing={
              <IconButton
                iconName={step.id === expandedStepId ? 'chevron-up' : 'ellipsis-horizontal'}
                size={18}
                tone="muted"
                label={t('routines.stepOptions', { number: index + 1 })}
                aria-expanded={step.id === expandedStepId}
                onPress={() => setExpandedStepId(step.id === expandedStepId ? null : step.id)}
              />
            }
          />
          {step.id === expandedStepId && (
            <StepOptions
              step={step}
              steps={steps}
              onChangeStep={(fields) => updateStep(step.id, fields)}
              onChangeSteps={onChange}
            />
          )}
        </View>
      ))}
      {!isFull && (
        <Button
          variant="text"
          isCompact
          iconName="add"
          label={t('routines.addStep')}
          onPress={() => onChange([...steps, { id: createId(), text: '', iconName: 'star' }])}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  step: { gap: SPACING.xs },
  options: { gap: SPACING.xs, padding: SPACING.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
