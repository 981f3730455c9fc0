import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../hooks/useFormat';
import { spacing } from '../theme/dimensions';
import AppText from './AppText';
import IconTile from './IconTile';
import Card from './layout/Card';
import ListRow from './ListRow';

interface OfficerNoteProps {
  /** The translated reason of a rejection. */
  reason?: string | null;
  note: string | null;
  createdAt: string;
}

const OfficerNote = ({ reason, note, createdAt }: OfficerNoteProps) => {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  if (!reason && !note) {
    return null;
  }

  return (
    <Card style={styles.card}>
      <ListRow
        leading={
          <IconTile
            icon="message-text-outline"
            tone={reason ? 'danger' : 'primary'}
          />
        }
        title={reason ?? t('common.officerNote')}
        subtitle={
          reason
            ? `${t('common.loanOfficer')} · ${formatDate(createdAt)}`
            : formatDate(createdAt)
        }
      />
      {note ? <AppText style={styles.note}>{note}</AppText> : null}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.sm },
  note: { marginBottom: spacing.sm },
});

export default OfficerNote;
