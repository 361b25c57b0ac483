package harness

import (
	"context"
	"fmt"
	"net/http"
	"os"
	"os/exec"
	"regexp"
	"syscall"
	"time"
)

const (
	startTimeout       = 30 * time.Second
	pollInterval       = 10 * time.Millisecond
	maxIdleConnections = 2000
)

var listeningPattern = regexp.MustCompile(`"msg":"listening","address":"([^"]+)"`)

// ServerOptions describes a server process.
type ServerOptions struct {
	BinaryPath  string
	LogPath     string
	DatabaseURL string
	ProviderURL string
	// Environment holds further NAME=value pairs, which override the generous default limits.
	Environment []string
}

// Server is a running server process on a free loopback port.
type Server struct {
	// Client has no token yet.
	Client  Client
	Command *exec.Cmd
	logPath string
}

// StartServer returns once the process listens. The process is killed when ctx ends.
func StartServer(ctx context.Context, options ServerOptions) (*Server, error) {
	logFile, err := os.Create(options.LogPath)
	if err != nil {
		return nil, err
	}
	defer logFile.Close()

	command := exec.CommandContext(ctx, options.BinaryPath)
	command.Stdout = logFile
	command.Stderr = logFile
	command.Env = append(os.Environ(),
		"HTTP_ADDRESS=127.0.0.1:0",
		"DATABASE_URL="+options.DatabaseURL,
		"AI_BASE_URL="+options.ProviderURL,
		"AI_API_KEY=test-key",
		"AI_MODEL=test-model",
		"REGISTRATION_RATE_LIMIT_PER_MINUTE=1000000",
		"AI_RATE_LIMIT_PER_MINUTE=1000000",
		"SYNC_RATE_LIMIT_PER_MINUTE=1000000",
		"AI_DEVICE_DAILY_LIMIT=1000000",
		"AI_TOTAL_DAILY_LIMIT=1000000",
	)
	command.Env = append(command.Env, options.Environment...)
	if err := command.Start(); err != nil {
		return nil, err
	}

	server := &Server{Command: command, logPath: options.LogPath}
	match, err := server.WaitForLog(listeningPattern)
	if err != nil {
		return nil, err
	}
	server.Client = Client{HTTPClient: NewHTTPClient(), BaseURL: "http://" + match[1]}
	return server, nil
}

// NewHTTPClient returns a client with its own pool, which keeps every connection open.
func NewHTTPClient() *http.Client {
	return &http.Client{Transport: &http.Transport{MaxIdleConnsPerHost: maxIdleConnections}}
}

// ReadLog returns everything that the process has written.
func (s *Server) ReadLog() (string, error) {
	content, err := os.ReadFile(s.logPath)
	return string(content), err
}

// WaitForLog returns the first match of pattern in the log.
func (s *Server) WaitForLog(pattern *regexp.Regexp) ([]string, error) {
	deadline := time.Now().Add(startTimeout)
	for {
		content, err := s.ReadLog()
		if err != nil {
			return nil, err
		}
		if match := pattern.FindStringSubmatch(content); match != nil {
			return match, nil
		}
		if time.Now().After(deadline) {
			return nil, fmt.Errorf("the server log did not match %q within %s:\n%s", pattern, startTimeout, content)
		}
		time.Sleep(pollInterval)
	}
}

// Terminate sends SIGTERM and waits. It returns an error unless the exit code is 0.
func (s *Server) Terminate() error {
	// http.Server.Shutdown waits five seconds for a connection that has not sent a request yet.
	s.Client.HTTPClient.CloseIdleConnections()
	if err := s.Command.Process.Signal(syscall.SIGTERM); err != nil {
		return err
	}
	return s.Command.Wait()
}
