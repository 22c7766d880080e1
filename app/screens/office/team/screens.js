export { default as Team } from './Team';
export { default as TeamMember } from './TeamMember';
