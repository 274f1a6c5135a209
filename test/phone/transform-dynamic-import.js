/** A Babel plugin that compiles `import()` as Metro does for a release. Jest supports it only for ES modules. */
module.exports = ({ template }) => ({
  visitor: {
    Import({ parentPath: call }) {
      const specifier = call.node.arguments[0];
      const toNamespace = this.addHelper("interopRequireWildcard");
      call.replaceWith(template.expression.ast`Promise.resolve(${toNamespace}(require(${specifier})))`);
    },
  },
});
