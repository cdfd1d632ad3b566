import { useTranslation } from 'react-i18next';
import { useSpace } from '../../hooks/useSpace.js';
import OpenChoresSection from './OpenChoresSection.js';

/** A child's chores are in ChildHome instead. */
export default function SpaceHomeChores() {
  const { t } = useTranslation();
  return useSpace().membership.role !== 'child' && <OpenChoresSection title={t('chores.yours')} />;
}
