import { KIND_APPEARANCE } from '../../../constants/categories';
import { Thumbnail } from '../display/Thumbnail';

export function OrderThumbnail({ order: { item } }) {
  return <Thumbnail mediaKey={item?.imageKey} {...KIND_APPEARANCE[item?.kind ?? 'mailing']} />;
}
