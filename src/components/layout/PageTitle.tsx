import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import AppText from '../AppText';
import Row from './Row';

interface PageTitleProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
}

/** `children` appear at the end of the title's line. */
const PageTitle = ({ title, subtitle, children }: PageTitleProps) => (
  <View>
    <Row justify="space-between" canWrap>
      <AppText role="heading" variant="title" maxFontSizeMultiplier={1.5}>
        {title}
      </AppText>
      {children}
    </Row>
    {subtitle !== undefined && (
      <AppText color="textSecondary">{subtitle}</AppText>
    )}
  </View>
);

export default PageTitle;
