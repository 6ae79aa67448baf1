import type {
  DocumentType,
  PublishedDocument,
} from '@arengo/contract/documents';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  Card,
  Icon,
  ListGroup,
  Text,
  type IconName,
} from '../../../components';
import { DocumentRow } from './DocumentRow';
import { styles } from './styles';

const ICONS: Record<DocumentType, IconName> = {
  statute: 'library-outline',
  financial_statement: 'pie-chart-outline',
  publication: 'book-outline',
};

interface Props {
  type: DocumentType;
  year: number;
  documents: PublishedDocument[];
}

export function YearCard({ type, year, documents }: Props): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.year}>
        <Icon name={ICONS[type]} size={20} />
        <Text role="heading" variant="bodyStrong" color="primary">
          {year}
        </Text>
      </View>
      <View style={styles.documents}>
        <ListGroup plain>
          {documents.map((document) => (
            <DocumentRow key={document.id} document={document} />
          ))}
        </ListGroup>
      </View>
    </Card>
  );
}
