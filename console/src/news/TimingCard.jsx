import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field } from '../components/Field';
import { SegmentedField } from '../components/SegmentedField';
import { TIMINGS } from './useNewsForm';

export function TimingCard({ control }) {
  const { t } = useTranslation();
  const timing = useWatch({ control, name: 'timing' });
  return (
    <div className="card stack">
      <SegmentedField
        control={control}
        name="timing"
        label={t('news.timing.label')}
        values={TIMINGS}
        getValueLabel={(value) => t(`news.timing.${value}`)}
      />
      {timing === 'scheduled' && (
        <Field
          control={control}
          name="chinaDateTime"
          label={t('news.timing.time')}
          type="datetime-local"
        />
      )}
    </div>
  );
}
