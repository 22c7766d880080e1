export { default as Team } from './Team';
export { default as TeamMember } from './TeamMember';
export { default as Cars } from '../cars/Cars';
