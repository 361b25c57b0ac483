# Sourced by .ci/run. Installs the programs that the machine lacks.

readonly GO_MINIMUM_VERSION=1.26
readonly TOOLS_DIRECTORY="${XDG_CACHE_HOME:-$HOME/.cache}/evensay-ci"
export PATH="$TOOLS_DIRECTORY/go/bin:$TOOLS_DIRECTORY/golangci-lint/bin:$PATH:/usr/local/go/bin"

has_command() {
  command -v "$1" >/dev/null
}

has_supported_go() {
  has_command go && dpkg --compare-versions "$(GOTOOLCHAIN=local go env GOVERSION | sed 's/^go//')" ge "$GO_MINIMUM_VERSION"
}

install_debian_packages() {
  apt-get update -qq
  DEBIAN_FRONTEND=noninteractive apt-get install -y -qq --no-install-recommends "$@"
}

install_conda_package() {
  micromamba create -y -q -p "$TOOLS_DIRECTORY/$1" -c conda-forge "$2"
  hash -r
}

install_go() {
  if has_command micromamba; then
    install_conda_package go "go-nocgo>=$GO_MINIMUM_VERSION"
  else
    has_command go || install_debian_packages golang-go
    # Go 1.21 and later download the toolchain that GOTOOLCHAIN names.
    export GOTOOLCHAIN="go$GO_MINIMUM_VERSION.0+auto"
    go version | grep -q "go$GO_MINIMUM_VERSION" || {
      echo "Cannot install Go $GO_MINIMUM_VERSION: install it, or micromamba, and run again." >&2
      return 1
    }
  fi
}

install_golangci_lint() {
  if has_command micromamba; then
    install_conda_package golangci-lint golangci-lint
  else
    GOBIN="$TOOLS_DIRECTORY/golangci-lint/bin" go install github.com/golangci/golangci-lint/v2/cmd/golangci-lint@latest
  fi
}

install_missing_tools() {
  local packages=()
  [[ -n "${CHROMIUM_PATH:-}" ]] || has_command chromium || packages+=(chromium fonts-liberation)
  compgen -G '/usr/lib/postgresql/*/bin/initdb' >/dev/null || packages+=(postgresql)
  has_command gcc || packages+=(gcc libc6-dev)
  # concurrently finds child processes with ps.
  has_command ps || packages+=(procps)
  ((${#packages[@]} == 0)) || install_debian_packages "${packages[@]}"

  has_supported_go || install_go
  has_command golangci-lint || install_golangci_lint
  # The race detector needs cgo.
  export CGO_ENABLED=1 CC=gcc
}
