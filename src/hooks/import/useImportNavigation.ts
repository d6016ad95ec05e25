import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import {
  focusPlanSection,
  resetImportWizard,
  showImportStep,
  useImportWizardStore,
} from '../../store/useImportWizardStore';

/** Undoes the last move forward. Does nothing while a task is running. */
export function goToPreviousStep(): void {
  const { step, task, focusedSection } = useImportWizardStore.getState();
  if (task !== null) {
    return;
  }
  if (focusedSection !== null) {
    focusPlanSection(null);
  } else if (step === 'review') {
    showImportStep('columns');
  } else if (step === 'columns') {
    showImportStep('file');
  } else {
    resetImportWizard();
  }
}

/**
 * Makes Android Back go one step back, and clears the wizard when its screen is removed. Call
 * allowLeave before navigating away from the wizard.
 */
export function useImportNavigation(): { allowLeave: () => void } {
  const navigation = useNavigation();
  const isClosingRef = useRef(false);
  const hasPreviousStep = useImportWizardStore(({ step, source, focusedSection }) =>
    step === 'summary' ? focusedSection !== null : source !== null,
  );

  usePreventRemove(hasPreviousStep, ({ data }) => {
    if (isClosingRef.current) {
      navigation.dispatch(data.action);
    } else {
      goToPreviousStep();
    }
  });
  useEffect(() => resetImportWizard, []);

  return {
    allowLeave: () => {
      isClosingRef.current = true;
    },
  };
}
