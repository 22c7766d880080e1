export default {
  phoneTaken: '{{name}} already has this number',
};
