import { lazy, type ComponentType } from 'react'

/** `React.lazy` for the export `name` of a module. */
export function loadLazily<Name extends string, Props>(
  importModule: () => Promise<Record<NoInfer<Name>, ComponentType<Props>>>,
  name: Name
): ComponentType<Props> {
  return lazy(async () => ({ default: (await importModule())[name] as ComponentType<Props> }))
}
