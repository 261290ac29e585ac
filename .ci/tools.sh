# Installs the programs that tests and benchmarks start for themselves.

need_packages() {
  local missing=() package as_root=()
  for package in "$@"; do
    [[ $(dpkg-query -W -f '${db:Status-Status}' "$package" 2>/dev/null) == installed ]] || missing+=("$package")
  done
  ((${#missing[@]})) || return 0
  ((EUID == 0)) || as_root=(sudo)
  "${as_root[@]}" apt-get update -qq
  "${as_root[@]}" env DEBIAN_FRONTEND=noninteractive apt-get install -y -qq --no-install-recommends "${missing[@]}"
}

# Debian has no S3 server, so this one comes from conda-forge.
need_seaweedfs() {
  local prefix="${XDG_CACHE_HOME:-$HOME/.cache}/school-staff-messaging/seaweedfs"
  export PATH="$PATH:$prefix/bin"
  command -v weed >/dev/null && return 0
  if ! command -v micromamba >/dev/null; then
    echo "Put SeaweedFS's weed on the PATH, or install micromamba so that it can be fetched." >&2
    return 1
  fi
  micromamba create -y -q -p "$prefix" -c conda-forge seaweedfs
}
