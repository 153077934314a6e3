import { lazy, type FunctionComponent } from 'react'

/** `React.lazy` for the export `name` of a module. The result takes the same props. */
export function loadLazily<
  Name extends string,
  Module extends Record<Name, FunctionComponent<never>>
>(importModule: () => Promise<Module>, name: Name): Module[Name] {
  const component: FunctionComponent<never> = lazy(async () => {
    const exportedComponent: FunctionComponent<never> = (await importModule())[name]
    return { default: exportedComponent as FunctionComponent }
  })
  return component as Module[Name]
}
