/** One of `officeParts` by name. They are read late, since they use screens that use them. */
export default function officePart(name) {
  return function OfficePart(props) {
    const Part = require('./officeParts')[name];
    return <Part {...props} />;
  };
}
