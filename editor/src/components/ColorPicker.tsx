import resetIcon from '@material-design-icons/svg/filled/format_color_reset.svg';
import type { ReactNode } from 'react';

import { commonTexts } from '@/localization/commonTexts';

import { Chip } from './Chip';
import styles from './ColorPicker.module.css';

const { colors: names } = commonTexts;

const NAMES_BY_COLOR = {
  '#000000': names.black,
  '#595959': names.darkGray,
  '#A6A6A6': names.gray,
  '#E7E6E6': names.lightGray,
  '#FFFFFF': names.white,
  '#1C2A4E': names.navy,
  '#D32F2F': names.red,
  '#F08200': names.orange,
  '#FFE600': names.yellow,
  '#1FA24A': names.green,
  '#1C7ED6': names.blue,
  '#8E44AD': names.purple,
  '#FFC9C9': names.lightRed,
  '#FFD8A8': names.lightOrange,
  '#FFF3BF': names.lightYellow,
  '#B2F2BB': names.lightGreen,
  '#D0EBFF': names.lightBlue,
  '#E5DBFF': names.lightPurple,
};

interface ColorPickerProps {
  /** `#RRGGBB`, or null for no colour. */
  value: string | null;
  onChange: (color: string | null) => void;
  /** Adds a choice for null, such as "Automatic" or "No fill". */
  resetLabel?: string;
}

export function ColorPicker({ value, onChange, resetLabel }: ColorPickerProps): ReactNode {
  return (
    <div className={styles.picker}>
      <div className={styles.grid}>
        {Object.entries(NAMES_BY_COLOR).map(([color, name]) => (
          <button
            key={color}
            type="button"
            className={styles.swatch}
            style={{ backgroundColor: color }}
            aria-label={name}
            aria-pressed={color === value?.toUpperCase()}
            onClick={() => onChange(color)}
          />
        ))}
      </div>
      {resetLabel && (
        <Chip
          icon={resetIcon}
          label={resetLabel}
          isSelected={value === null}
          onClick={() => onChange(null)}
        />
      )}
    </div>
  );
}
