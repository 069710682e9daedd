import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from './Card';
import { Divider } from './Divider';

// The padding, icon tile and gap that precede the title of a ListRow.
const ROW_TITLE_OFFSET = 68;

interface ListGroupProps {
  children: ReactNode;
  hasInsetDividers?: boolean;
}

export function ListGroup({ children, hasInsetDividers = true }: ListGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <Card style={styles.group}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider startInset={hasInsetDividers ? ROW_TITLE_OFFSET : 0} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { gap: 0, padding: 0, overflow: 'hidden' },
});
