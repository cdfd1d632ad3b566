import CheckMark from '../CheckMark.js';
import ListRow from '../ListRow.js';
import RowGroup from '../RowGroup.js';
import FieldFrame from './FieldFrame.js';

/** For choices that need an explanation. `options` are `{ value, label, description? }`. */
export default function RadioListField({ options, value, onChange, ...frameProps }) {
  return (
    <FieldFrame {...frameProps}>
      <RowGroup role="radiogroup" aria-label={frameProps.label}>
        {options.map((option) => (
          <ListRow
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            subtitle={option.description}
            leading={<CheckMark isChecked={option.value === value} />}
            onPress={() => onChange(option.value)}
          />
        ))}
      </RowGroup>
    </FieldFrame>
  );
}
