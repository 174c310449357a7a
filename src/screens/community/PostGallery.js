import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Row } from '../../components/Layout.js';
import { Photo } from '../../components/Photo.js';
import { PhotoViewer } from '../../components/PhotoViewer.js';
import { Touchable } from '../../components/Touchable.js';

/** A mosaic: one large photo, up to two beside it, and up to two below. */
export function PostGallery({ urls }) {
  const { t } = useTranslation();
  const [viewedIndex, setViewedIndex] = useState(null);
  if (urls.length === 0) return null;

  const tiles = urls.map((url, index) => (
    <Touchable
      key={url}
      aria-label={t('photos.position', { number: index + 1, total: urls.length })}
      onPress={() => setViewedIndex(index)}
      style={index === 0 ? styles.largeTile : styles.fill}
    >
      <Photo url={url} isThumbnail={index > 0} style={styles.fill} />
    </Touchable>
  ));

  return (
    <Column gap="sm">
      <Row align="stretch" style={styles.topRow}>
        {tiles[0]}
        {tiles.length > 1 && (
          <Column grow gap="sm">
            {tiles.slice(1, 3)}
          </Column>
        )}
      </Row>
      {tiles.length > 3 && (
        <Row align="stretch" style={styles.bottomRow}>
          {tiles.slice(3)}
        </Row>
      )}
      <PhotoViewer urls={urls} index={viewedIndex} onChangeIndex={setViewedIndex} />
    </Column>
  );
}

const styles = StyleSheet.create({
  topRow: { height: 200 },
  bottomRow: { height: 110 },
  largeTile: { flex: 2 },
  fill: { flex: 1 },
});
