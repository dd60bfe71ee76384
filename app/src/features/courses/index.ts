export { CourseScreen } from './CourseScreen';
export { CoursesScreen } from './CoursesScreen';
export { prefetch } from './queries';
