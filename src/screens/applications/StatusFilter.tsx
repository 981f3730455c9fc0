import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ScrollView } from 'react-native';
import Chip from '../../components/Chip';
import HorizontalScroll from '../../components/layout/HorizontalScroll';
import {
  applicationStatusValues,
  type ApplicationStatus,
} from '../../services/api/schema';
import { sizes } from '../../theme/dimensions';
import { filterLoans, type LoanSummary } from '../../utils/loans';

const FILTERS = [undefined, ...applicationStatusValues];

interface StatusFilterProps {
  loans: LoanSummary[];
  /** Undefined selects every status. */
  selectedStatus: ApplicationStatus | undefined;
  onSelect(status: ApplicationStatus | undefined): void;
}

const StatusFilter = ({
  loans,
  selectedStatus,
  onSelect,
}: StatusFilterProps) => {
  const { t } = useTranslation();
  const scrollViewRef = useRef<ScrollView>(null);
  const [chipOffsets, setChipOffsets] = useState<Record<number, number>>({});
  const selectedOffset = chipOffsets[FILTERS.indexOf(selectedStatus)] ?? 0;

  // A count on Home can select a chip that is off screen.
  useEffect(() => {
    scrollViewRef.current?.scrollTo({
      x: Math.max(0, selectedOffset - sizes.control),
    });
  }, [selectedOffset]);

  return (
    <HorizontalScroll
      ref={scrollViewRef}
      role="radiogroup"
      aria-label={t('loans.filter')}
    >
      {FILTERS.map((status, index) => (
        <View
          key={index}
          onLayout={({ nativeEvent: { layout } }) =>
            setChipOffsets(offsets => ({ ...offsets, [index]: layout.x }))
          }
        >
          <Chip
            label={`${status ? t(`status.${status}`) : t('loans.all')} ${filterLoans(loans, status).length}`}
            isSelected={status === selectedStatus}
            onPress={() => onSelect(status)}
          />
        </View>
      ))}
    </HorizontalScroll>
  );
};

export default StatusFilter;
