import { Summary } from '../../components/Facts.js';
import { Icon, Tile } from '../../components/Icon.js';
import { Touchable } from '../../components/Touchable.js';
import { useUrlOpener } from '../../utils/use-url-opener.js';

export function ContactLink({ icon, title, detail, url }) {
  const openUrl = useUrlOpener();
  return (
    <Touchable role="link" onPress={() => openUrl(url)}>
      <Summary
        leading={<Tile icon={icon} />}
        title={title}
        detail={detail}
        trailing={<Icon name="chevron-forward" size={16} />}
      />
    </Touchable>
  );
}
