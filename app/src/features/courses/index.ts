export const CoursesScreen = () => null;
export const CourseScreen = () => null;
export { prefetch } from './queries';
