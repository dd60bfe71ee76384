import { useNavigation } from '@react-navigation/native';
import { useCourse } from '@/features/courses/queries';
import { useRegister } from './data/registerStore';

/** Opens the cancellation alert for the block. Null for someone who teaches none of its sections. */
export function useCancellationAlert() {
  const navigation = useNavigation();
  const { id: blockId, sectionId, sectionIds } = useRegister(({ block }) => block);
  const teachesIt = useCourse(sectionId).data?.sections.some(
    ({ id, teaches }) => teaches && sectionIds.includes(id),
  );
  return teachesIt ? () => navigation.navigate('Notify', { sectionId, blockId }) : null;
}
