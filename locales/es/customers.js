export default {
  phoneTaken: '{{name}} ya tiene este número',
};
