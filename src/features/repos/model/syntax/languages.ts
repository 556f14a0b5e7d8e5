import bash from 'refractor/bash';
import bicep from 'refractor/bicep';
import c from 'refractor/c';
import type { Syntax } from 'refractor/core';
import cpp from 'refractor/cpp';
import csharp from 'refractor/csharp';
import css from 'refractor/css';
import docker from 'refractor/docker';
import go from 'refractor/go';
import hcl from 'refractor/hcl';
import ini from 'refractor/ini';
import java from 'refractor/java';
import json from 'refractor/json';
import jsx from 'refractor/jsx';
import kotlin from 'refractor/kotlin';
import markdown from 'refractor/markdown';
import markup from 'refractor/markup';
import powershell from 'refractor/powershell';
import python from 'refractor/python';
import rust from 'refractor/rust';
import sql from 'refractor/sql';
import swift from 'refractor/swift';
import tsx from 'refractor/tsx';
import typescript from 'refractor/typescript';
import yaml from 'refractor/yaml';
import { getFileName } from '../paths';

const EXTENSIONS_BY_SYNTAX: [Syntax, string][] = [
  [bash, 'sh bash zsh'],
  [bicep, 'bicep bicepparam'],
  [c, 'c'],
  [cpp, 'cpp cc cxx h hh hpp'],
  [csharp, 'cs csx'],
  [css, 'css scss less'],
  [docker, 'dockerfile'],
  [go, 'go'],
  [hcl, 'tf tfvars hcl'],
  [ini, 'ini toml editorconfig properties'],
  [java, 'java'],
  [json, 'json jsonc'],
  [jsx, 'js jsx mjs cjs'],
  [kotlin, 'kt kts'],
  [markdown, 'md markdown'],
  [markup, 'xml html htm svg xaml config plist'],
  [markup, 'csproj vbproj fsproj sqlproj vcxproj props targets nuspec resx'],
  [powershell, 'ps1 psm1 psd1'],
  [python, 'py pyi'],
  [rust, 'rs'],
  [sql, 'sql'],
  [swift, 'swift'],
  [tsx, 'tsx'],
  [typescript, 'ts mts cts'],
  [yaml, 'yml yaml'],
];

/** Returns undefined for a file that is shown as plain text. */
export function findSyntax(path: string): Syntax | undefined {
  const nameParts = getFileName(path).toLowerCase().split('.');
  const extension = nameParts.at(-1) ?? '';
  const [syntax] =
    EXTENSIONS_BY_SYNTAX.find(([, extensions]) => extensions.split(' ').includes(extension)) ?? [];
  return syntax ?? (nameParts[0] === 'dockerfile' ? docker : undefined);
}
