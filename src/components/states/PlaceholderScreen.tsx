import Header from '../layout/Header';
import Screen from '../layout/Screen';
import QueryPlaceholder, {
  type QueryPlaceholderProps,
} from './QueryPlaceholder';

const PlaceholderScreen = (props: QueryPlaceholderProps) => (
  <Screen header={<Header />}>
    <QueryPlaceholder {...props} />
  </Screen>
);

export default PlaceholderScreen;
