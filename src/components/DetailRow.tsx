import AppText from './AppText';
import Row from './layout/Row';

interface DetailRowProps {
  label: string;
  /** Without a value, the row is left out. */
  value: string | null | undefined;
  isProminent?: boolean;
}

const DetailRow = ({ label, value, isProminent }: DetailRowProps) =>
  value ? (
    <Row accessible justify="space-between" canWrap>
      <AppText
        variant={isProminent ? 'label' : 'body'}
        color={isProminent ? 'text' : 'textSecondary'}
      >
        {label}
      </AppText>
      <AppText
        variant={isProminent ? 'section' : 'label'}
        color={isProminent ? 'primary' : 'text'}
      >
        {value}
      </AppText>
    </Row>
  ) : null;

export default DetailRow;
